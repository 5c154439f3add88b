import { defaultDatabaseDirectory } from "expo-sqlite";
import { expoDriver } from "@/database/expoDriver";

const FILE = 1;

test("a phone's connection sorts in files beside the books", async () => {
  const driver = await expoDriver("sorting.db");
  expect(await driver.all("PRAGMA temp_store")).toEqual([{ temp_store: FILE }]);
  expect(await driver.all("PRAGMA temp_store_directory")).toEqual([
    { temp_store_directory: defaultDatabaseDirectory },
  ]);
});
