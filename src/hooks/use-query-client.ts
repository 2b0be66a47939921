import { focusManager, onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '@/src/lib/query-client';
import { useDevice } from './use-device';

function followDevice() {
  const { isOnline, isInFront } = useDevice.getState();
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(isInFront);
}
followDevice();
useDevice.subscribe(followDevice);

/** A client that lives for one sign-in, so that the next account inherits nothing. */
export const useSessionQueryClient = () => useState(createQueryClient)[0];
