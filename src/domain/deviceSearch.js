/** A longer list of devices gets a search field. */
export const MAX_SHORT_LIST_LENGTH = 20;

/** The devices whose name or serial contains `query`, in any case. */
export const filterDevices = (devices, query) => {
  const searchText = query.trim().toLowerCase();
  return devices.filter(({name, serial}) =>
    `${name} ${serial ?? ''}`.toLowerCase().includes(searchText),
  );
};
