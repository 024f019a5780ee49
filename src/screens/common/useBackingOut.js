import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../redux/hooks/useStore.js';
import { backedOut } from '../../redux/slices/drafts.js';

/** For the screens that Back leads to from Book again. It drops that booking, so that the next inherits none of it. */
export function useBackingOut() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(backedOut()), [dispatch]));
}
