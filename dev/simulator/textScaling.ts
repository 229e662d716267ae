import {getLineWidthRatio, typography} from '../../assets/tokens';
import {observeSimulator} from './simulator';

type Font = (typeof typography)[keyof typeof typography];

// react-native-web ignores maxFontSizeMultiplier, so the caps are repeated here.
const MAX_SCALES_BY_TEST_ID = {
  'memo-bubble': 1.3,
  'cluster-pin': 1,
  'photo-caption': 1,
  'map-attribution': 1,
};

const createScalingRule = (selector: string, font: Font) => `
  ${selector}:not([data-testid="number-plate"] *) {
    --max-scale: calc(${font.maxScale} * var(--line-width-ratio));
    --scale: min(var(--font-scale), var(--max-scale));
    font-size: calc(${font.fontSize}px * var(--scale)) !important;
    line-height: calc(${font.lineHeight}px * var(--scale)) !important;
  }
`;

/** Multiplies font size and line height, and nothing else, as a phone's text size does. */
export const installTextScaling = (): void => {
  const fontScale = observeSimulator(state => state.fontScale);
  const rules = [
    // AppText's variant reaches the DOM as an inline style.
    ...Object.values(typography).map(font =>
      createScalingRule(`[style*="font-size: ${font.fontSize}px"]`, font),
    ),
    createScalingRule(':is(input, textarea, select)', typography.body),
    ...Object.entries(MAX_SCALES_BY_TEST_ID).map(
      ([testId, maxScale]) =>
        `[data-testid="${testId}"] * { --max-scale: ${maxScale} !important; }`,
    ),
  ].join('');
  const style = document.head.appendChild(document.createElement('style'));
  const updateStyle = () => {
    const scale = fontScale.getValue();
    const variables = `:root {
      --font-scale: ${scale};
      --line-width-ratio: ${getLineWidthRatio(window.innerWidth)};
    }`;
    style.textContent = scale === 1 ? '' : variables + rules;
  };
  updateStyle();
  fontScale.subscribe(updateStyle);
  window.addEventListener('resize', updateStyle);
};
