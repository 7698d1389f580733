import { Screen } from '../screen/Screen';
import { QueryState } from '../states/QueryState';

/** Renders `children(data)` once a form's initial values have arrived, and a frame until then. */
export function FormLoader({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
