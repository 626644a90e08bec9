import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/app/theme-provider';

export function renderThemed(element) {
  return render(element, { wrapper: ThemeProvider });
}
