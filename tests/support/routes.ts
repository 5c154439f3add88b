import { readdirSync } from "node:fs";

/** The address of every file under src/app, with `id` wherever one is needed. */
export const everyRoute = (id: string | number = 1) =>
  readdirSync("src/app", { recursive: true, encoding: "utf8" })
    .map((file) => `/${file.replaceAll("\\", "/")}`)
    .filter((file) => file.endsWith(".tsx") && !/\/[_+]/.test(file))
    .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "").replace(/\[\w+\]/g, String(id)) || "/")
    .sort();
