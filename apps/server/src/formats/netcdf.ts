// netCDF-4, which is HDF5. A damaged file can send the library into a loop, so read one in a worker, with a time limit.
import { Dataset, File, ready } from 'h5wasm';

const PATH = '/read.nc';

const { FS, activate_throwing_error_handler } = await ready;
// Otherwise HDF5 prints its errors and carries on with whatever is in memory.
activate_throwing_error_handler();

/** Gives `read` the open file. `kind` names it in the error. */
export function readNetcdf<Value>(bytes: Uint8Array, kind: string, read: (file: File) => Value): Value {
  FS.writeFile(PATH, bytes);
  let file: File | undefined;
  try {
    file = new File(PATH, 'r');
    return read(file);
  } catch (error) {
    throw new Error(`not a readable ${kind} file`, { cause: error });
  } finally {
    file?.close();
    FS.unlink(PATH);
  }
}

export function variableIn(file: File, name: string): Dataset {
  const dataset = file.get(name);
  if (!(dataset instanceof Dataset)) throw new Error(`the file has no ${name}`);
  return dataset;
}
