import { getApiUrl } from '@/device/api-url';
import { DatePicker } from '@/device/date-picker';
import { createLocationService } from '@/device/location';
import { DeviceMap } from '@/device/map/device-map';
import { isMapAvailable } from '@/device/map/provider';
import { createNotificationService } from '@/device/notifications';
import { photoService } from '@/device/photos';
import { secureStorage } from '@/device/secure-storage';
import { systemService } from '@/device/system';
import type { Services } from '@/lib/services';

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    location: createLocationService(),
    notifications: createNotificationService(),
    secureStorage,
    photos: photoService,
    system: systemService,
    MapView: isMapAvailable() ? DeviceMap : null,
    DatePicker,
  };
}
