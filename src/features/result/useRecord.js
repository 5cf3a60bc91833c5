import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { readDetail } from '../../common/stored/stateFile.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { selectEntry } from '../history/historySlice.js';

/** Gives `{ record, problem? }`. Where this device has no bytes, the record is only its history entry. */
export function useRecord(id) {
  const { storage } = usePlatform();
  const latest = useSelector(({ query }) => (query.latest?.id === id ? query.latest : undefined));
  const entry = useSelector((state) => selectEntry(state, id));
  const [loaded, setLoaded] = useState();
  const isLatest = Boolean(latest);
  useEffect(() => {
    if (isLatest) return;
    readDetail(storage, id).then(
      (record) => setLoaded({ id, record }),
      (error) => setLoaded({ id, problem: `Its saved bytes could not be read: the data ${error.message}.` }),
    );
  }, [storage, id, isLatest]);
  if (latest) return { record: latest };
  return loaded?.id === id ? { record: loaded.record ?? entry, problem: loaded.problem } : {};
}
