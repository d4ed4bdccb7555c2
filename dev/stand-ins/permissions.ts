import type { Permissions } from '../../src/platform/permissions';
import type { DeviceController } from './device-controller';

export function createPermissions(controller: DeviceController): Permissions {
  return {
    getStatus: async name => controller.getState().permissions[name],
    requestPermission: async name => {
      controller.appendToLog('requestedPermissions', name);
      const { permissions, acceptsPermissionPrompts } = controller.getState();
      if (permissions[name] === 'requestable') {
        const status = acceptsPermissionPrompts ? 'granted' : 'denied';
        controller.setState({ permissions: { [name]: status } });
      }
      return controller.getState().permissions[name] === 'granted';
    },
    openSettings: async () => controller.appendToLog('openedSettings', 'app'),
  };
}
