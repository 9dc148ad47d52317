import type {ComponentProps} from 'react';
import {Page} from '../layout/Page';
import {Loaded} from './Loaded';

/** For a child that draws its own `Page`, such as a form that starts from stored values. */
export function LoadedPage<Data>({title, ...loaded}: ComponentProps<typeof Loaded<Data>> & {title: string}) {
  return loaded.query.data ? (
    loaded.children(loaded.query.data)
  ) : (
    <Page title={title}>
      <Loaded {...loaded} />
    </Page>
  );
}
