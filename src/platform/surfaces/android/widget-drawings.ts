import type { WidgetPanel, WidgetRowIcon } from '@/domain/surfaces/widget-panels';
import type { SceneColors } from '@/theme/scene-colors';

// Path data of Tabler Icons (MIT). A widget needs SVG text, and the package exports only components.
const ICON_PATHS: Record<WidgetRowIcon, string> = {
  nursing:
    'M18.288 11.282a6.734 6.734 0 0 0 -.224 -.405l-4.89 -7.26c-.42 -.625 -1.287 -.803 -1.936 -.397a1.376 1.376 0 0 0 -.41 .397l-4.893 7.26c-1.695 2.838 -1.035 6.441 1.567 8.546a7.117 7.117 0 0 0 3.824 1.548M18 22l3.35 -3.284a2.143 2.143 0 0 0 .005 -3.071a2.242 2.242 0 0 0 -3.129 -.006l-.224 .22l-.223 -.22a2.242 2.242 0 0 0 -3.128 -.006a2.143 2.143 0 0 0 -.006 3.071l3.355 3.296',
  side: 'M21 17l-18 0M6 10l-3 -3l3 -3M3 7l18 0M18 20l3 -3l-3 -3',
  bottle:
    'M5 10h14M12 2v2M12 4a5 5 0 0 1 5 5v11a2 2 0 0 1 -2 2h-6a2 2 0 0 1 -2 -2v-11a5 5 0 0 1 5 -5',
  diaper:
    'M3 8.323c0 -.579 0 -.868 .044 -1.11a2.7 2.7 0 0 1 2.17 -2.169c.239 -.044 .529 -.044 1.109 -.044h11.353c.579 0 .868 0 1.11 .044a2.7 2.7 0 0 1 2.169 2.17c.044 .24 .044 .53 .044 1.11v2.676a9 9 0 0 1 -18 0l.001 -2.677M17 9h4M3 9h4M14.25 19.7v-1.4a6.3 6.3 0 0 1 6.3 -6.3M9.75 19.7v-1.4a6.3 6.3 0 0 0 -6.3 -6.3',
  contraction: 'M5 13a7 7 0 1 0 14 0a7 7 0 0 0 -14 0M14.5 10.5l-2.5 2.5M17 8l1 -1M14 3h-4',
  trimester:
    'M5 21c.5 -4.5 2.5 -8 7 -10M9 18c6.218 0 10.5 -3.288 11 -12v-2h-4.014c-9 0 -11.986 4 -12 9c0 1 0 3 2 5h3l.014 0',
  calendar:
    'M4 7a2 2 0 0 1 2 -2h12a2 2 0 0 1 2 2v12a2 2 0 0 1 -2 2h-12a2 2 0 0 1 -2 -2v-12M16 3v4M8 3v4M4 11h16M11 15h1M12 15v3',
};

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function drawIcon(icon: WidgetRowIcon, color: string): string {
  const stroke = `stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="${SVG_NAMESPACE}" viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" fill="none" ${stroke}/></svg>`;
}

function drawSun(x: number, y: number, radius: number, colors: SceneColors): string {
  return [
    `<circle cx="${x}" cy="${y}" r="${radius * 2.2}" fill="${colors.halo}"/>`,
    `<circle cx="${x}" cy="${y}" r="${radius * 1.6}" fill="${colors.halo}"/>`,
    `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colors.sun}"/>`,
  ].join('');
}

function drawMoon(x: number, y: number, radius: number, colors: SceneColors): string {
  const transform = `translate(${x} ${y}) scale(${radius})`;
  return `<path transform="${transform}" d="M.1-1A1 1 0 1 0 .94.36A.86.86 0 0 1 .1-1z" fill="${colors.moon}"/>`;
}

/** Draws a wave across the bottom of the scene, highest at the right. */
function drawHill(width: number, height: number, hillHeight: number, color: string): string {
  const transform = `translate(0 ${height}) scale(${width} ${hillHeight})`;
  return `<path transform="${transform}" d="M0-.55C.2-.95.32-.3.52-.4S.82-1.15 1-.9V.1H0z" fill="${color}"/>`;
}

/** Draws the sky-and-hills scene, with the top left kept clear for text. */
export function drawScene(
  sky: WidgetPanel['sky'],
  colors: SceneColors,
  width: number,
  height: number,
): string {
  const hillHeight = Math.min(36, Math.max(10, (height - 60) * 0.36));
  const radius = Math.min(22, height * 0.14);
  const x = width - radius * 1.6;
  return [
    `<svg xmlns="${SVG_NAMESPACE}" viewBox="0 0 ${width} ${height}" width="${width * 3}" height="${height * 3}">`,
    '<linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">',
    `<stop offset="0" stop-color="${colors.skyTop}"/><stop offset="1" stop-color="${colors.skyBottom}"/>`,
    `</linearGradient><rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    sky === 'day'
      ? drawSun(x, height - hillHeight - radius * 0.2, radius, colors)
      : drawMoon(x, height * 0.52, radius * 0.75, colors),
    drawHill(width, height, hillHeight, colors.farHill),
    drawHill(width, height, hillHeight * 0.45, colors.nearHill),
    '</svg>',
  ].join('');
}
