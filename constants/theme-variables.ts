import type { ThemeColors } from './theme';

/** Converts a token to its name in classes and CSS variables: `textMuted` becomes `text-muted`. */
export function toKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(token: string): `--${string}` {
  return `--color-${toKebabCase(token)}`;
}

/** Tailwind's opacity modifier (`bg-primary/20`) requires a variable to hold bare `R G B` channels. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

export function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hexColor]) => [getColorVariableName(token), toRgbChannels(hexColor)]),
  );
}
