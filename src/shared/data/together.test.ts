import { expect, test } from "vitest";
import { together } from "./together";

const aMoment = () => new Promise((later) => setTimeout(later));

test("a read waits for those asked with it, keeps its own outcome, and holds up no later one", async () => {
  const answers = [];
  let fail;
  together(Promise.resolve("quick")).then((answer) => answers.push(answer));
  together(new Promise((_, reject) => (fail = reject))).catch((error) => answers.push(error));
  await aMoment();
  expect(await together(Promise.resolve("later"))).toBe("later");
  expect(answers).toEqual([]);

  fail("slow");
  await aMoment();
  expect(answers).toEqual(["quick", "slow"]);
});
