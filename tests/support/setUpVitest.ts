import { afterEach } from "vitest";
import { failOnMissingStrings } from "./missingStrings";

failOnMissingStrings(afterEach);
