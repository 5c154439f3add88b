import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { colorsOf } from "@/shared/theme/palette";

// It stands on the gradient, which is the same in light and dark.
const { card, accent, accentTile, glass, gradient } = colorsOf("today", "light");
const awning = colorsOf("contacts", "light");
const money = colorsOf("money", "light");
const stock = colorsOf("stock", "light");
const parcel = colorsOf("documents", "light");

const STRIPES = [0, 1, 2, 3, 4, 5, 6];

/** A shop front, with a paid receipt beside it. */
export function ShopPicture({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={height * 1.4} height={height} viewBox="0 0 280 200">
        <Circle cx={134} cy={96} r={92} fill={glass} />
        <Rect x={62} y={70} width={138} height={106} rx={4} fill={card} />
        <Rect x={74} y={104} width={66} height={50} rx={6} fill={accentTile} />
        <Rect x={84} y={134} width={11} height={20} rx={3} fill={stock.gradient[0]} />
        <Rect x={101} y={125} width={11} height={29} rx={3} fill={gradient[0]} />
        <Rect x={118} y={114} width={11} height={40} rx={3} fill={money.gradient[0]} />
        <Path d="M152 176v-66a6 6 0 0 1 6-6h24a6 6 0 0 1 6 6v66z" fill={accent} />
        <Circle cx={159} cy={143} r={2.5} fill={card} />
        <Rect x={66} y={34} width={130} height={12} rx={5} fill={card} />
        {STRIPES.map((at) => (
          <Path
            key={at}
            d={`M${68 + at * 18} 46h18L${76 + at * 22} 78a11 11 0 0 1-22 0z`}
            fill={at % 2 ? awning.accentTile : awning.gradient[0]}
          />
        ))}
        <Rect x={26} y={146} width={42} height={30} rx={4} fill={parcel.accentTile} />
        <Rect x={42} y={146} width={10} height={12} fill={parcel.gradient[0]} />
        <Rect x={16} y={176} width={236} height={6} rx={3} fill={accentTile} />
        <G transform="rotate(8 232 110)">
          <Path d="M208 78a5 5 0 0 1 5-5h44a5 5 0 0 1 5 5v74l-9-6-9 6-9-6-9 6-9-6-9 6z" fill={card} />
          <Path
            d="M218 102h34M218 113h22M218 130h34"
            stroke={stock.accentTile}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Circle cx={235} cy={74} r={16} fill={money.gradient[0]} stroke={card} strokeWidth={3} />
          <Path
            d="M228 74l5 5 9-10"
            fill="none"
            stroke={card}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
