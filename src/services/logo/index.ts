import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { LOGO_LIMITS } from "@/ledger/documents/letterhead";
import { refuse } from "@/ledger/refusal";

/** A photograph makes a large PNG. At the smaller size any picture fits, and keeps its transparency. */
const SIZES = [1, 0.6];

async function scaled(picture: ImageRef, uri: string, size: number): Promise<string> {
  const scale = Math.min(
    1,
    (size * LOGO_LIMITS.width) / picture.width,
    (size * LOGO_LIMITS.height) / picture.height,
  );
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const context = ImageManipulator.manipulate(uri).resize({ width, height });
  const small = await context.renderAsync();
  const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  context.release();
  small.release();
  return `data:image/png;base64,${base64}`;
}

async function logoFrom(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const picture = await context.renderAsync();
  let logo = "";
  for (const size of SIZES) {
    logo = await scaled(picture, uri, size);
    if (logo.length <= LOGO_LIMITS.characters) break;
  }
  context.release();
  picture.release();
  return logo;
}

/** Asks for a picture, which needs no permission, and gives it as a small data URI. Null when the owner backs out. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: "image/*", base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const invalid = (): never => refuse("logoInvalid", { limit: LOGO_LIMITS.fileMegabytes });
  return (asset.size ?? 0) > LOGO_LIMITS.fileMegabytes * 1e6 ? invalid() : logoFrom(asset.uri).catch(invalid);
}
