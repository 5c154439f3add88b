import { createDecipheriv, hash } from "node:crypto";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { backupOf, contentsOf, memoryFile, restored } from "../../../tests/support/backups";
import { newBook } from "../../../tests/support/book";
import { quietJob } from "../../../tools/backup/files";
import { keyDigitsIn, keyGroups, newBackupKey } from "./backupKey";
import { BadBackup } from "./format";
import { protect, unprotect } from "./protection";
import { writeBackup } from "./write";

const KEY = "123450678912345067891234506789";
const BLOCK = 256 * 1024;
const SEALED = BLOCK + 28;

let book, plain, sealed, bodyAt;
beforeAll(async () => {
  book = await newBook();
  await book.database.write((sql) =>
    sql.run("UPDATE business SET address = ?", ["Zoë’s Lane ".repeat(50_000)]),
  );
  plain = (await backupOf(book)).text;
  const file = memoryFile();
  await writeBackup(book, file, quietJob, KEY);
  sealed = await file.read(0, file.size);
  bodyAt = sealed.indexOf("\n") + 1;
});

async function opened(bytes, key = KEY) {
  const file = await unprotect(memoryFile(bytes), key, quietJob);
  return Buffer.from(await file.read(0, file.size));
}

const problemOf = (bytes, key) =>
  opened(bytes, key)
    .then(restored)
    .catch((error) => (error instanceof BadBackup ? error.problem : Promise.reject(error)));

test("a protected backup shows nothing of the books, and restores them", async () => {
  expect(sealed.toString("latin1")).not.toMatch(/Corner|Lane|exportDate/);
  expect(await contentsOf(await restored(await opened(sealed)))).toEqual(await contentsOf(book.database));
});

test("it opens as the docs describe", () => {
  const { salt } = JSON.parse(sealed.subarray(0, bodyAt));
  const body = sealed.subarray(bodyAt, -"\nend of protected backup\n".length);
  const parts = [];
  for (let n = 0; n * SEALED < body.length; n++) {
    const block = body.subarray(n * SEALED, (n + 1) * SEALED);
    const aes = createDecipheriv(
      "aes-256-gcm",
      hash("sha256", `cipher ${salt} ${KEY}`, "buffer"),
      block.subarray(0, 12),
    );
    aes
      .setAAD(Buffer.from((n + 1) * SEALED < body.length ? `${n}` : `${n} last`))
      .setAuthTag(block.subarray(-16));
    parts.push(aes.update(block.subarray(12, -16)), aes.final());
  }
  expect(parts).toHaveLength(6);
  expect(Buffer.concat(parts).toString() === plain).toBe(true);
});

test("a missing or wrong key is told apart from a damaged file", async () => {
  const block = (n) => sealed.subarray(bodyAt + n * SEALED, bodyAt + (n + 1) * SEALED);
  const around = (...middle) => Buffer.concat([sealed.subarray(0, bodyAt), ...middle, sealed.subarray(-25)]);
  expect(await problemOf(sealed, null)).toBe("needsKey");
  expect(await problemOf(sealed, KEY.replace("9", "8"))).toBe("wrongKey");
  expect(await problemOf(sealed.subarray(0, -1), null)).toBe("truncated");
  expect(await problemOf(around(block(0), block(1)))).toBe("damaged");
  expect(await problemOf(around(block(1), block(0), block(2).subarray(0, -25)))).toBe("damaged");
  expect(await problemOf(around())).toBe("damaged");
});

test("no flipped bit restores, or is blamed on the key", async () => {
  const places = [...Array(bodyAt + 30).keys(), bodyAt + SEALED, sealed.length - 26, sealed.length - 1];
  for (const at of places) {
    const damaged = Buffer.from(sealed);
    damaged[at] ^= 1 << (at % 8);
    expect(await problemOf(damaged), `byte ${at}`).toMatch(/^(damaged|truncated)$/);
  }
});

test("any range reads as it was written, also when the file ends on a block's edge", async () => {
  const size = fc.oneof(fc.constantFrom(BLOCK, BLOCK + 1, 2 * BLOCK), fc.integer({ min: 1, max: 3 * BLOCK }));
  await fc.assert(
    fc.asyncProperty(size, fc.nat(3 * BLOCK), fc.nat(3 * BLOCK), async (length, offset, wanted) => {
      const bytes = quietJob.randomBytes(length);
      const file = await protect(memoryFile(), KEY, quietJob);
      await file.write(bytes.subarray(0, offset));
      await file.write(bytes.subarray(offset));
      await file.end();
      expect(file.size).toBe(length);
      expect(bytes.subarray(offset, offset + wanted).equals(await file.read(offset, wanted))).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a key is thirty unbiased digits, and reads back however it is typed", () => {
  let byte = 245;
  const randomBytes = (length) => Uint8Array.from({ length }, () => byte++);
  const key = newBackupKey({ randomBytes });
  expect(key).toBe("567890123456789012345678901234");
  expect(keyDigitsIn(` ${keyGroups(key).join("-\n")}\u200e`)).toBe(key);
  expect(keyDigitsIn("١٢٣ ४५ ৬")).toBe("123456");
});
