/** On a phone everything that acts on a tap asks `takesTap`, so nothing needs covering. */
export function coverSpot(_spot: { x: number; y: number }, _reach: number, _ms: number): void {}
