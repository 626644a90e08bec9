import { render, screen } from '@testing-library/react-native';

// The render-count tests depend on this: without the compiler, they would measure code that never ships.
test('components are memoized by React Compiler, as in production', () => {
  const onChildRender = jest.fn();
  render(<Parent onChildRender={onChildRender} />);

  screen.rerender(<Parent onChildRender={onChildRender} />);

  expect(onChildRender).toHaveBeenCalledTimes(1);
});

function Parent({ onChildRender }) {
  return <Child onRender={onChildRender} />;
}

function Child({ onRender }) {
  onRender();
  return null;
}
