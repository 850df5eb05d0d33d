/** A calendar day, `YYYY-MM-DD`. Lexicographic order equals chronological order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

export const CURRENCIES = ['KRW', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const EXPENSE_KINDS = ['recurring', 'one_time'] as const;
export type ExpenseKind = (typeof EXPENSE_KINDS)[number];

export const INTERVAL_MONTHS = [1, 2, 3, 6, 12] as const;
export type IntervalMonths = (typeof INTERVAL_MONTHS)[number];

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const LANGUAGE_SETTINGS = ['system', 'en', 'ko'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, 'system'>;

/** Clamping makes billing day 31 the last day of every month. */
export const LAST_BILLING_DAY = 31;

export interface Money {
  /** Integer minor units: won or cents. */
  amount: number;
  currency: Currency;
}

/** The properties of a recurring expense that can change from a given month. */
export interface Terms extends Money {
  billingDay: number;
  intervalMonths: IntervalMonths;
}

export interface PastTerms extends Terms {
  /** Exclusive upper bound: the first month that the following terms apply to. */
  untilMonth: IsoMonth;
}

export interface Pause {
  fromDate: IsoDate;
  /** Exclusive upper bound, or null for an indefinite pause. */
  resumeDate: IsoDate | null;
}

export type PaymentOverride = Money | 'skipped';

export interface Expense {
  id: string;
  name: string;
  /** Minor units under the latest terms. Null until a preset's amount is entered. */
  amount: number | null;
  currency: Currency;
  kind: ExpenseKind;
  /** 1 to 31 for a recurring expense, otherwise null. */
  billingDay: number | null;
  intervalMonths: IntervalMonths;
  /** Set for a one-time expense only, where `startDate` equals it. */
  date: IsoDate | null;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate | null;
  /** The first day that can be charged after a free trial. */
  trialEndDate: IsoDate | null;
  /** Superseded terms, ascending by `untilMonth`. */
  pastTerms: PastTerms[];
  overrides: Record<IsoMonth, PaymentOverride>;
  /** Ascending and non-overlapping. Only the last one can be indefinite. */
  pauses: Pause[];
  categoryId: string;
  paymentMethodId: string | null;
  reminderOn: boolean;
  memo: string;
  presetKey: string | null;
  createdAt: string;
  updatedAt: string;
}

/** The fields that categories and payment methods share. */
export interface ExpenseGroup {
  id: string;
  name: string;
  color: string;
}

export interface Category extends ExpenseGroup {
  builtIn: boolean;
}

export type PaymentMethod = ExpenseGroup;

export interface Settings {
  theme: ThemeSetting;
  language: LanguageSetting;
  hapticsOn: boolean;
  monthlyBudgetKrw: number | null;
  usdKrwRate: number;
  reminderHour: number;
  reminderMinute: number;
  /** ISO datetime. */
  lastBackupAt: string | null;
}

/** All user data. */
export interface Household {
  expenses: Expense[];
  categories: Category[];
  paymentMethods: PaymentMethod[];
  settings: Settings;
}
