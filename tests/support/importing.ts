import { previewLines } from "../../tools/import/previewLines";

const previewOf = (what) => (content, options?) =>
  previewLines(what, typeof content === "string" ? Buffer.from(content) : content, options);

export const products = previewOf("products");
export const contacts = previewOf("contacts");
export const suppliers = previewOf("suppliers");
export const withoutRows = (lines) => lines.map(({ row, ...line }) => line);
