// Writes the icon font and its table of names with only the icons that the source names: a few hundred of 7,400.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";

const ICON_SETS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const [folder] = process.argv.slice(2);

const strings = new Set(
  readdirSync("src", { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join("src", file), "utf8").match(/(?<=")[a-z\d-]+(?=")/g) ?? []),
);
const allGlyphs = JSON.parse(readFileSync(`${ICON_SETS}/glyphmaps/MaterialCommunityIcons.json`, "utf8"));
const glyphs = Object.entries(allGlyphs).filter(([name]) => strings.has(name));
const font = await subsetFont(
  readFileSync(`${ICON_SETS}/Fonts/MaterialCommunityIcons.ttf`),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
);

/** Another build may be reading it. */
function update(name, bytes) {
  const file = path.join(folder, name);
  if (!existsSync(file) || !readFileSync(file).equals(bytes)) writeFileSync(file, bytes);
}

mkdirSync(folder, { recursive: true });
update("MaterialCommunityIcons.ttf", font);
update("MaterialCommunityIcons.json", Buffer.from(JSON.stringify(Object.fromEntries(glyphs))));
