import { Fragment } from 'react';

import useSelector from '../../hooks/useSelector.js';
import { selectRecord } from '../../store/selectors.js';
import MissingRecord from './MissingRecord.js';

const TYPES = ['cat', 'weight', 'visit', 'reminder'];

/** Shows a screen only while every record that its link names exists, so no screen has to check. */
export default function RecordGuard({ route: { params = {} }, children }) {
  const ids = TYPES.map((type) => params[`${type}Id`]);
  const missing = useSelector((state) =>
    TYPES.find((type, index) => ids[index] && !selectRecord(state, type, ids[index], params.catId)),
  );
  if (missing) return <MissingRecord type={missing} catId={params.catId} />;
  // A link to another record of the same kind must not inherit this one's form.
  return <Fragment key={ids.join()}>{children}</Fragment>;
}
