import { Dimensions } from 'react-native';

import './phoneColumn.css';
import './textInputs.css';
import { scaleText } from './scaleText';

/** react-native-web reports the whole window and a `fontScale` of 1, and offers no setter. */
function overrideWindowMetrics(fontScale: number): void {
  function updateMetrics(): void {
    const { clientWidth: width, clientHeight: height } = document.body;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  }
  updateMetrics();
  // Registered before the app's listeners, which therefore receive the updated object.
  Dimensions.addEventListener('change', updateMetrics);
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
function overrideSafeAreaInsets(top: number, bottom: number): void {
  const style = document.createElement('style');
  style.textContent = `body > [style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`;
  document.head.append(style);
}

/** Applies the `fontScale` and `insets` query parameters. Call it before the first render. */
export function simulatePhoneDisplay(query: URLSearchParams): void {
  const fontScale = Number(query.get('fontScale')) || 1;
  overrideWindowMetrics(fontScale);
  if (fontScale !== 1) scaleText(fontScale);

  const insets = query.get('insets');
  if (insets) {
    const [top = 0, bottom = 0] = insets.split(',').map(Number);
    overrideSafeAreaInsets(top, bottom);
  }
}
