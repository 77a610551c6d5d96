import { createContext, useContext } from 'react';

export const DeviceServicesContext = createContext(null);

/** Returns the device services that the entry point passed to App. */
export const useDeviceServices = () => useContext(DeviceServicesContext);
