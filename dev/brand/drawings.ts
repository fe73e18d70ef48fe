import { MARK_PATHS, MARK_SIZE } from '@galet/contract/mark';

/** The mark, `size` wide, in the middle of a square `canvas`. */
interface Placement {
  canvas: number;
  size: number;
  color: string;
}

type GradientColors = readonly [string, string];

const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function viewportOf({ canvas, size }: Placement): {
  side: number;
  margin: number;
} {
  const side = Math.round((MARK_SIZE * canvas) / size);
  return { side, margin: (side - MARK_SIZE) / 2 };
}

function svgGradient([from, to]: GradientColors): string {
  return `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#ground)"/>`;
}

export function svg(placement: Placement, ground?: GradientColors): string {
  const { canvas, color } = placement;
  const { side, margin } = viewportOf(placement);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${canvas}" height="${canvas}" viewBox="0 0 ${side} ${side}">${ground ? svgGradient(ground) : ''}
  <g fill="${color}" transform="translate(${margin} ${margin})">
${MARK_PATHS.map(path => `    <path d="${path}"/>`).join('\n')}
  </g>
</svg>
`;
}

export function androidVector(placement: Placement): string {
  const { canvas, color } = placement;
  const { side, margin } = viewportOf(placement);
  return `<vector ${ANDROID}
    android:width="${canvas}dp" android:height="${canvas}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${MARK_PATHS.map(path => `        <path android:fillColor="${color}" android:pathData="${path}" />`).join('\n')}
    </group>
</vector>
`;
}

export function androidGradient([from, to]: GradientColors): string {
  return `<shape ${ANDROID}>
    <gradient android:angle="315" android:startColor="${from}" android:endColor="${to}" />
</shape>
`;
}

export function androidColors(colors: Record<string, string>): string {
  const lines = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

export function xcodeAsset(contents: object): string {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

export function xcodeColor(hex: string): string {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return xcodeAsset({
    colors: [
      { idiom: 'universal', color: { 'color-space': 'srgb', components } },
    ],
  });
}
