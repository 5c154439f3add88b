import fc from "fast-check";
import { expect, test } from "vitest";
import { attempted, Refusal } from "@/ledger/refusal";
import { reminderFacts } from "@/ledger/reminders/owed";
import { checkTemplate, ownTemplates, saveTemplate } from "@/ledger/reminders/templates";
import { translatorFor } from "@/shared/i18n/translator";
import { newBook } from "../../../tests/support/book";
import { addDebtor, invoice } from "../../../tests/support/debtors";
import { templateOf, writeMessage } from "./message";
import { faultIn, sortWordings, wordingOf } from "./wording";

const ALL = { invoices: true, paymentDetails: true, payLink: true };
const business = { name: "Corner Shop", phone: "020 2020 2020", paymentDetails: "Till 202020" };

const sourceFor = async (book, contactId, language = "en") => ({
  facts: await reminderFacts(book, contactId),
  business,
  translator: await translatorFor(language, "GB"),
  templates: {},
  setAside: {},
  payBy: null,
});

async function owing(name, language = "en") {
  const book = await newBook("2026-06-15");
  const contactId = await addDebtor(book, { name }, 7893_47, 10);
  await invoice(book, contactId, 389_74, 3);
  await invoice(book, contactId, 978_43, -5);
  const source = await sourceFor(book, contactId, language);
  return { book, source: { ...source, payBy: "upi://pay?pa=shop@bank&am=8283.21" } };
}

test("an edited list of invoices and a shortened name are not kept", async () => {
  const { source } = await owing("Christopher Lee");
  const written = writeMessage(source, "Hello {name}, {amount} please. Thanks, Mr Lee!", ALL);
  const edited = written.replace("Unpaid bills", "Bills").replace("Christopher Lee", "Chris");
  expect(wordingOf(source, edited)).toBe("Hello {name}, {amount} please. Thanks, Mr {name}!");
});

test("the business's own numbers stay, and any other must be typed again", async () => {
  const { source } = await owing("Ann Lee");
  const kept = wordingOf(source, "Annie, pay €8,283.21 in 7 days or ring 020 2020 2020.");
  expect(kept).toBe("{name}, pay {amount} in {?} days or ring 020 2020 2020.");
  expect(faultIn(source, kept, true)?.kind).toBe("blank");
  expect(faultIn(source, kept.replace("{?}", "7"), true)).toBeNull();
  expect(faultIn(source, "{name}, {amount}, with the 389,74", true)).toEqual({
    kind: "particular",
    text: "389,74",
  });
  expect(faultIn(source, "{name}, {amount}. Thanks ann", false)).toEqual({ kind: "particular", text: "ann" });
  expect(faultIn(source, wordingOf(source, "Hi Nancy, €8,283.21"), true)?.kind).toBe("nameless");
});

test("a wording kept by an earlier release is set aside unless it is plainly general", async () => {
  const { book, source } = await owing("Ann Lee");
  const kept = {
    friendly: "Hi {name}, {amount} please.\n\nBills:\nINV-2026-0001: €7,893.47, due {date}",
    firm: "Hi Nancy, {amount} please.",
    final: "{name}, pay {amount} now, Ann.",
    notDue: "Dear {name}, {amount} is due on {date}. Ring 020 2020 2020.",
  };
  for (const [tone, text] of Object.entries(kept)) {
    await book.database.write((sql) =>
      sql.run("INSERT INTO reminder_templates (language, tone, text) VALUES ('en', ?, ?)", [tone, text]),
    );
  }
  const sorted = async () => sortWordings(source, await ownTemplates(book, "en"));
  expect(await sorted()).toEqual({
    templates: { notDue: kept.notDue },
    setAside: {
      friendly: "Hi {name}, {amount} please.",
      firm: kept.firm,
      final: "{name}, pay {amount} now, {name}.",
    },
  });
  await saveTemplate(book, { language: "en", tone: "firm", text: "{amount} in 7 days" });
  expect((await sorted()).templates.firm).toBe("{amount} in 7 days");
});

test.each([
  ["en", "Christopher O'Quinn", ["Christopher", "Chris", "quinn", "QUINN"]],
  ["de", "Jürgen Większy", ["Jürgen", "jurgen", "Większy"]],
  ["ru", "Ярослав Щукин", ["Ярослав", "Ярославу", "щукин"]],
  ["ar", "زياد الغامدي", ["زياد", "الغامدي"]],
  ["zh", "王小明", ["王小明", "小明"]],
  ["th", "สมชาย ใจดี", ["สมชาย", "ใจดี"]],
])(
  "in %s, a reminder, however it was edited and kept, holds no other customer's name or figure",
  async (language, name, calledBy) => {
    const { book, source } = await owing(name, language);
    const other = await sourceFor(book, await addDebtor(book, { name: "Bob" }, 1_00, 14), language);
    // Only the first customer has these digits.
    const theirs = new RegExp([...calledBy, "[3-57-9٣-٥٧-٩]", "000[1-3]"].join("|"), "i");
    const typed = fc.oneof(
      fc.constantFrom(...calledBy, "7893", "8.283,21", "٣٨٩", "about 8,300").map((text) => ` ${text} `),
      fc.constantFrom("", " ", "\n", "\n\n", " kindly ", ", ", " 🙂 "),
    );
    // An edit replaces some of the words and the spaces between them.
    const edit = fc.tuple(fc.nat(), fc.nat(4), typed);
    let saved = 0;
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 6 }), fc.boolean(), (edits, clearsBlanks) => {
        const words = writeMessage(source, templateOf(source, "firm"), ALL).split(/(\s+)/);
        for (const [at, count, text] of edits)
          words.splice(at % words.length, count, ` ${text} `.replace(/^ \n|\n $/g, "\n"));
        const offered = wordingOf(source, words.join(""));
        expect(offered).not.toMatch(theirs);
        const kept = clearsBlanks ? offered.replaceAll("{?}", "") : offered;
        if (faultIn(source, kept, true) || attempted(() => checkTemplate(kept, "")) instanceof Refusal)
          return;
        saved++;
        expect(writeMessage(other, kept)).not.toMatch(theirs);
      }),
      { seed: 20, numRuns: 200 },
    );
    expect(saved).toBeGreaterThan(100);
  },
);
