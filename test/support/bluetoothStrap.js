/** Runs in the page, with the parts of the Web Bluetooth standard that a heart rate strap answers. */
function install() {
  const strap = { isInRange: true, chooserError: null, measurement: null };
  const refuse = (name) => Promise.reject(new DOMException(name, name));
  const only = (known, found) => async (asked) =>
    asked === known ? found() : refuse('NotFoundError');

  function newMeasurement() {
    const measurement = new EventTarget();
    measurement.startNotifications = async () => {
      strap.measurement = measurement;
    };
    return measurement;
  }

  const device = Object.assign(new EventTarget(), {
    id: crypto.randomUUID(),
    name: 'Pulse H10\0\0',
  });
  device.gatt = {
    connect: async () => (strap.isInRange ? device.gatt : refuse('NetworkError')),
    disconnect() {
      if (!strap.measurement) return;
      strap.measurement = null;
      device.dispatchEvent(new Event('gattserverdisconnected'));
    },
    getPrimaryService: only('heart_rate', () => ({
      getCharacteristic: only('heart_rate_measurement', newMeasurement),
    })),
  };

  async function requestDevice() {
    if (!navigator.userActivation.isActive) return refuse('SecurityError');
    return strap.chooserError ? refuse(strap.chooserError) : device;
  }

  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice } });
  window.strap = Object.assign(strap, { device });
}

/** Puts a Bluetooth strap within the page's reach, from its next load on. */
export async function addBluetoothStrap(page) {
  await page.addInitScript(install);
  return {
    /** Sends these packets as soon as the app is listening. */
    async send(...packets) {
      await page.waitForFunction(() => window.strap.measurement);
      await page.evaluate((all) => {
        const { measurement } = window.strap;
        for (const bytes of all) {
          measurement.value = new DataView(Uint8Array.from(bytes).buffer);
          measurement.dispatchEvent(new Event('characteristicvaluechanged'));
        }
      }, packets);
    },

    setInRange: (isInRange) =>
      page.evaluate((value) => {
        window.strap.isInRange = value;
        if (!value) window.strap.device.gatt.disconnect();
      }, isInRange),

    /** Makes the browser's chooser fail with the DOMException of this name, or work again with null. */
    failChooser: (name) => page.evaluate((value) => (window.strap.chooserError = value), name),

    untilDisconnected: () => page.waitForFunction(() => !window.strap.measurement),
  };
}
