import { act } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';

/** The native back button is not in the React tree, so tests go back through the container. */
export async function goBack() {
  await act(() => navigationRef.goBack());
}
