import { createReadStream, existsSync, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { extname, join, resolve } from "node:path";

export interface WebServer {
  url: string;
  /** Serves one more file from the disk, and gives its address. */
  share(file: string): string;
  close(): Promise<void>;
}

export const WEB_BUILD = "dist/web";

const TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css",
  ".wasm": "application/wasm",
  ".png": "image/png",
  ".ttf": "font/ttf",
};

/** An empty page of the app's origin, from which its storage can be reached while the app is not running. */
export const BLANK_PAGE = "/__blank";

/** Serves the web export on localhost. Port 0 takes any free one. */
export async function serveWebBuild(port: number = 0, folder: string = WEB_BUILD): Promise<WebServer> {
  const root = resolve(folder);
  const index = join(root, "index.html");
  if (!existsSync(index)) throw new Error("There is no web build. Run `npm run build:web` first.");
  const shared = new Map<string, string>();

  function fileFor(pathname: string): string {
    const file = join(root, decodeURIComponent(pathname));
    const exported = file.startsWith(root) && statSync(file, { throwIfNoEntry: false })?.isFile();
    return shared.get(pathname) ?? (exported ? file : index);
  }

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const file = fileFor(pathname);
    response.writeHead(200, {
      "Content-Type": TYPES[extname(file)] ?? "application/octet-stream",
      "Cross-Origin-Opener-Policy": "same-origin",
      "Cross-Origin-Embedder-Policy": "require-corp",
    });
    if (pathname === BLANK_PAGE) response.end("<!doctype html>");
    else createReadStream(file).pipe(response);
  });
  await new Promise<void>((listening, failed) =>
    server.once("error", failed).listen(port, "127.0.0.1", listening),
  );
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  return {
    url,
    share(file) {
      const pathname = `/__shared/${shared.size}`;
      shared.set(pathname, file);
      return url + pathname;
    },
    close: () => new Promise((closed) => server.close(() => closed()).closeAllConnections()),
  };
}
