import { toKeyword } from '@/features/csv/columns';
import { RowError } from '@/features/csv/rowError';
import { INTERVAL_MONTHS, type IntervalMonths } from '@/lib/model';

const ONE_TIME_PATTERN = /^(일회성?|1회성?|한번|단건|onetime|oneoff|once)$/;
const NEGATIVE_PATTERN =
  /^(no|n|x|0|false|off|disabled|inactive|cancell?ed|paused|ended|아니[오요]|끔|꺼짐|해지|해지됨|해지완료|중지|중단|종료|미사용|비활성|일시정지)$/;
const TOTAL_PATTERN =
  /^((월|총|전체)?(합계|총액)|소계|총계|총합|(sub|grand|monthly)?totals?|sum)$/;

const INTERVAL_PATTERNS: Record<IntervalMonths, RegExp> = {
  1: /^(|매월|매달|월|월간|월납|월별|월1회|월결제|monthly|month|everymonth)$/,
  2: /^(격월|두달|두달마다|everyothermonth)$/,
  3: /^(분기|매분기|분기별|quarterly)$/,
  6: /^(반기|반년|반기별|semiannual|semiannually|halfyearly)$/,
  12: /^(매년|연|년|연간|연납|연1회|연결제|1년|1년마다|yearly|1?year|everyyear|annual|annually)$/,
};

export function isOneTimeCell(cell: string): boolean {
  return ONE_TIME_PATTERN.test(toKeyword(cell));
}

export function isNegativeCell(cell: string): boolean {
  return NEGATIVE_PATTERN.test(toKeyword(cell));
}

export function isTotalCell(cell: string): boolean {
  return TOTAL_PATTERN.test(toKeyword(cell));
}

/** True for the marks that people put in a cell that has no value. */
export function isPlaceholderCell(cell: string): boolean {
  return /^([-–—]+|#?n\/?a|null|none|없음)$/i.test(cell);
}

/** An empty cell means monthly. */
export function parseIntervalCell(cell: string): IntervalMonths {
  const keyword = toKeyword(cell);
  const monthCount = Number(
    /^(?:every|매)?(\d+)(?:months?|개월|달)?(?:마다)?$/.exec(keyword)?.[1]
  );
  const intervalMonths = INTERVAL_MONTHS.find(
    (months) => months === monthCount || INTERVAL_PATTERNS[months].test(keyword)
  );
  if (!intervalMonths) throw new RowError('csv.rowErrors.unsupportedInterval', cell);
  return intervalMonths;
}
