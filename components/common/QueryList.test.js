import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { deviceReducer } from '../../store/deviceSlice';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import QueryList from './QueryList';

const PEOPLE = [{ id: 'person-1', name: 'Mei Lin' }];
const NETWORK_ERROR = { code: 'network_error' };

const store = configureStore({ reducer: { device: deviceReducer } });

const createList = (query, items = []) => (
  <Provider store={store}>
    <QueryList
      testID="list"
      query={query}
      items={items}
      renderItem={({ item }) => <ListRow title={item.name} />}
      empty={<EmptyState icon="people-outline" title="No people yet" />}
    />
  </Provider>
);

test('shows a skeleton while the first result loads', async () => {
  render(createList({ isLoading: true }));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('keeps the empty state during a background refresh', async () => {
  render(createList({ currentData: [], isFetching: true }));

  expect(await screen.findByText('No people yet')).toBeOnTheScreen();
});

test('refetches when Retry is pressed after a failure', async () => {
  const refetch = jest.fn();
  render(createList({ error: { code: 'internal_error' }, refetch }));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows the offline state when nothing is cached', async () => {
  render(createList({ error: NETWORK_ERROR }));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('keeps cached rows under a banner after a network error', async () => {
  render(createList({ data: PEOPLE, error: NETWORK_ERROR }, PEOPLE));

  expect(await screen.findByText('Mei Lin')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('defers the next page until a refresh in flight has finished', async () => {
  const query = { data: PEOPLE, hasNextPage: true, fetchNextPage: jest.fn() };
  render(createList({ ...query, isFetching: true }, PEOPLE));
  fireEvent(await screen.findByTestId('list'), 'endReached');
  expect(query.fetchNextPage).not.toHaveBeenCalled();

  screen.rerender(createList({ ...query, isFetching: false }, PEOPLE));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
