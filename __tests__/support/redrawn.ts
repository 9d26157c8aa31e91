import { screen } from '@testing-library/react-native';

/** The native views that React made or rendered again while the action ran. */
export async function redrawnBy(action) {
  const views = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  const before = new Set(views().map((view) => view.props));
  await action();
  return views().filter((view) => !before.has(view.props));
}
