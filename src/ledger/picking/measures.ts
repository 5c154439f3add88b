import { fold } from "../text/search";

const wordsOf = (list: string): Set<string> => new Set(fold(list).split(/\s+/));

// A unit is the owner's own word, in any of the app's languages.
const GRAMS =
  wordsOf(`g gm gms gr grs gram grams gramm gramme grammes gramo gramos grama gramas grammi gramu gam
  г гр غ غرام جرام گرام ग्राम গ্রাম กรัม 克 グラム`);

const OTHER_MEASURES = wordsOf(`kg kgs kilo kilos kilogram kilograms kilogramm kilogramme quilo chilo ký cân
  lb lbs pound pounds libra libras oz ounce ounces etto ons quintal tonne tonnes
  l lt ltr ltrs litre litres liter liters litro litros litri litr lít lita ml gal gallon gallons
  m mtr metre metres meter meters metro metros metri metr mét mita m2 m3 yd yard yards ft feet
  кг кило л мл литр м метр كغ كغم كجم كيلو لتر متر کلو کلوگرام لیٹر میٹر گز
  किलो किग्रा किलोग्राम केजी लीटर लिटर मीटर मिटर কেজি কিলো লিটার মিটার গজ
  กก กิโล กิโลกรัม ขีด ลิตร เมตร 千克 公斤 斤 两 升 毫升 米 キロ リットル メートル`);

const wordOf = (unit: string | null): string => fold(unit ?? "").replace(/[.\s]/g, "");

export const isGrams = (unit: string | null): boolean => GRAMS.has(wordOf(unit));

/** Whether goods in this unit are weighed, poured or cut, where others are counted. */
export const isMeasured = (unit: string | null): boolean => isGrams(unit) || OTHER_MEASURES.has(wordOf(unit));
