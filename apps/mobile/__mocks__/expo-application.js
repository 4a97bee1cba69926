// Each phone has an id of its own, which no backup carries. A test changes `device.id` to be another phone.
const device = { id: 'first-phone' };

module.exports = { device, getAndroidId: () => device.id, getIosIdForVendorAsync: async () => device.id };
