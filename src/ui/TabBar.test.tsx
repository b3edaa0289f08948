import { fireEvent, screen } from '@testing-library/react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChefHat from 'lucide-react-native/icons/chef-hat';

import { renderUi } from '@test/renderUi';

import { TabBar } from './TabBar';

const TABS = [
  { key: 'recipes', label: 'Recipes', icon: ChefHat },
  { key: 'learn', label: 'Learn', icon: BookOpen },
];

test('marks the active tab as selected', () => {
  renderUi(<TabBar tabs={TABS} activeKey="learn" onSelect={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Learn');
});

test('reports the key of the pressed tab', () => {
  const onSelect = jest.fn();
  renderUi(<TabBar tabs={TABS} activeKey="learn" onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Recipes' }));

  expect(onSelect).toHaveBeenCalledWith('recipes');
});
