import { useEffect, useState } from "react";

export type Plots = typeof import("./Plots");

let loaded: Plots | undefined;

/** The chart library, once it has been loaded. Under Suspense, React would hold the chart back for 300 ms. */
export function usePlots(): Plots | undefined {
  const [plots, setPlots] = useState(loaded);
  useEffect(() => {
    if (!plots) void load().then(setPlots);
  }, [plots]);
  return plots;
}

const load = async (): Promise<Plots> => (loaded = await import("./Plots"));
