import { render, screen } from '@testing-library/react-native';

import { EmptyState } from '@/components/ui/empty-state';

test.each(['wag', 'nap', 'search'] as const)('the %s pose renders outside a navigator', (pose) => {
  render(<EmptyState pose={pose} title="Nothing here" />);

  expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});
