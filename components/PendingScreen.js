import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** Stands in for a form screen until `query` has its data, with the skeleton or the error. */
export function PendingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </Screen>
  );
}
