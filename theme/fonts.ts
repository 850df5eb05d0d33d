// Each weight is its own family, because Android does not group fonts loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};
