/**
 * The headers that each field is recognized by, as keywords (see `toKeyword`). If several
 * columns match a field, the one whose header is listed first wins.
 */
const HEADER_KEYWORDS = {
  name: '이름 서비스명 항목명 지출명 상품명 구독명 서비스 내역 내용 지출항목 항목 name servicename service subscription title item expense bill description',
  amount:
    '금액 결제금액 납부금액 월결제금액 월금액 월납입액 월요금 요금 구독료 비용 가격 amount price cost monthlyamount monthlycost fee',
  currency: '통화 화폐 currency',
  kind: '유형 지출유형 type kind',
  billingDay:
    '결제일 결제일자 납부일 납입일 출금일 이체일 자동이체일 청구일 billingday paymentday dueday day billingdate duedate paymentdate',
  date: '날짜 일자 다음결제일 결제예정일 date nextpayment nextpaymentdate nextbillingdate',
  interval:
    '결제주기 납부주기 주기 반복 repeats paymentcycle billingcycle cycle frequency interval',
  startDate: '시작일 시작날짜 가입일 startdate start',
  endDate: '종료일 만기일 해지일 만료일 enddate end cancellationdate',
  trialEndDate: '무료체험종료일 freeuntil trialenddate',
  category: '카테고리 분류 구분 종류 category',
  paymentMethod: '결제수단 결제방법 납부방법 결제카드 카드 paymentmethod method card',
  reminder: '알림 reminder notifications',
  memo: '메모 비고 참고 memo notes note comment comments remarks',
  active: '상태 사용여부 active state status',
  history: '변경이력 changehistory',
};

export type CsvField = keyof typeof HEADER_KEYWORDS;
export const CSV_FIELDS = Object.keys(HEADER_KEYWORDS) as CsvField[];

/** The field of each column, by column index. Null ignores the column. */
export type ColumnMapping = (CsvField | null)[];

/** Drops case, spacing, punctuation and a parenthesized note such as `(원)`. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[^a-z0-9가-힣]/g, '');
}

export function detectColumnMapping(headers: readonly string[]): ColumnMapping {
  const headerKeywords = headers.map(toKeyword);
  const mapping: ColumnMapping = headers.map(() => null);
  for (const field of CSV_FIELDS) {
    const keyword = HEADER_KEYWORDS[field]
      .split(' ')
      .find((candidate) => headerKeywords.includes(candidate));
    if (keyword) mapping[headerKeywords.indexOf(keyword)] = field;
  }
  return mapping;
}

/** Assigns `field` to one column and removes it from any other. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}

export function listMissingFields(mapping: ColumnMapping): CsvField[] {
  const hasDateColumn = mapping.includes('date') || mapping.includes('startDate');
  const requiredFields: CsvField[] = hasDateColumn
    ? ['name', 'amount']
    : ['name', 'amount', 'billingDay'];
  return requiredFields.filter((field) => !mapping.includes(field));
}
