/** Why the ledger can say no. Each code has a message under `refusals` in the catalogues. */
export type RefusalCode =
  // Any subject
  | "notFound"
  | "nameRequired"
  | "nameTaken"
  | "textTooLong"
  | "inUse"
  | "archived"
  | "freeLimit"
  | "alreadySetUp"
  | "notSetUp"
  | "settingInvalid"
  // Files to import
  | "csvTooLarge"
  | "csvTooManyRows"
  | "csvTooManyColumns"
  | "workbookTooLarge"
  | "csvUnreadable"
  | "csvEmpty"
  | "importInUse"
  // Numbers and dates
  | "partOfPack"
  | "notANumber"
  | "looksLikeBarcode"
  | "tooManyDecimals"
  | "tooLarge"
  | "mustBePositive"
  | "mustNotBeNegative"
  | "mustNotBeZero"
  | "percentOutOfRange"
  | "dateInvalid"
  | "dateInFuture"
  | "dueBeforeIssue"
  // Currencies
  | "listInOtherCurrency"
  | "rateNotTaken"
  | "currencyUnknown"
  | "currencyFixed"
  | "currencyMismatch"
  | "priceRequired"
  // Contacts and what they owe
  | "notAnOpenJob"
  | "notHeld"
  | "hasDeposit"
  | "contactRequired"
  | "customerRequired"
  | "supplierRequired"
  | "debtNotOpen"
  | "alreadyVoided"
  | "cannotVoidAlone"
  | "writtenOff"
  // Reminders
  | "nothingOwed"
  | "amountChanged"
  | "dateInPast"
  | "placeholderUnknown"
  | "placeholderRequired"
  // Accounts
  | "vatOnlyOnExpenses"
  | "vatAboveAmount"
  | "periodFiled"
  | "periodNotEnded"
  | "periodOverlaps"
  | "drawerShort"
  | "tooManyDaysAhead"
  | "accountRequired"
  | "paidAboveTotal"
  | "sameAccount"
  | "receivedRequired"
  | "receivedDiffers"
  | "accountNotEmpty"
  | "countedLater"
  | "expenseOrAdvance"
  // Documents
  | "offAboveLines"
  | "totalAboveLines"
  | "lineTwice"
  | "aboveWhatIsLeft"
  | "onlyOrdersInParts"
  | "onlyBillsRepriced"
  | "notPartlyTaken"
  | "linesRequired"
  | "tooManyLines"
  | "descriptionRequired"
  | "notDraft"
  | "notIssued"
  | "alreadyCancelled"
  | "alreadyConverted"
  | "endOfChain"
  | "hasFollower"
  | "hasReturn"
  | "notRevisable"
  | "returnBeforeInvoice"
  | "returnAboveSold"
  | "numberTooLow"
  | "seriesNotContinued"
  | "notCorrectable"
  | "contactOfChain"
  | "goodsOfDelivery"
  | "notRepeatable"
  | "repeatChanged"
  | "repeatedUntil"
  | "endBeforeNext"
  | "logoInvalid"
  // Stock
  | "countedThatDay"
  | "barcodeTaken"
  | "skuTaken"
  | "nothingCounted"
  | "countUnsure"
  | "beingCounted"
  | "noPriceChanges"
  | "pricesChangedSince"
  | "kindFixed"
  | "stockTooLarge"
  | "serviceHasNoStock"
  | "sameWarehouse"
  | "warehouseNotEmpty"
  | "isDefault"
  | "alreadyUndone"
  | "costRequired";

/** Values for the message's placeholders. `field` names the input that was at fault. */
export type RefusalDetails = Readonly<Record<string, string | number>>;

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refusal(code, details);
}

/** For a preview, which shows a refusal in place of throwing it. */
export function attempted<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** For a preview that only needs to know whether there is a result. */
export function unlessRefused<Result>(work: () => Result): Result | null {
  const result = attempted(work);
  return result instanceof Refusal ? null : result;
}
