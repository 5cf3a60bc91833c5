import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { selectStorageProblem } from './storageSlice.js';

export function StorageBanner() {
  const problem = useSelector(selectStorageProblem);
  return problem ? (
    <Banner tone="bogus" icon="alert-triangle" title="Storage problem" text={problem} isAlert />
  ) : null;
}
