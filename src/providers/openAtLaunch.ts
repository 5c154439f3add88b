import { openAhead } from "./opening";

// SQLite has its own thread, which can work while the router's modules run.
openAhead();
