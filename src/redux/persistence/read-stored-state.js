import Joi from "joi";

import { StorageProblem } from "../../constants/states";
import { SLICES } from "../slices";
import { writeBackup } from "./backups";
import { SLICE_SCHEMAS } from "./slice-schemas";
import { FORMAT_VERSION, KEY_PREFIX } from "./storage-format";

function removeValue(fields, path) {
  const parent = path.slice(0, -1).reduce((node, key) => node[key], fields);
  if (Array.isArray(parent)) {
    parent.splice(path.at(-1), 1);
  } else {
    delete parent[path.at(-1)];
  }
}

/** Removes each invalid field, and each record that then lacks a required one. */
function validateFields(sliceName, fields) {
  const schema = Joi.object(SLICE_SCHEMAS[sliceName]);
  const problems = [];
  while (true) {
    const { value, error } = schema.validate(fields, { stripUnknown: true });
    if (!error) {
      return { fields: value, problems };
    }
    const [{ type, path }] = error.details;
    problems.push(`${type} at ${[sliceName, ...path].join(".")}`);
    removeValue(fields, type === "any.required" ? path.slice(0, -1) : path);
  }
}

/** Returns the valid `fields`, and a code and field path for each of the `problems`. */
function parseSlice(sliceName, serializedState) {
  try {
    const { _persist, ...fields } = JSON.parse(serializedState);
    return _persist.version === FORMAT_VERSION
      ? validateFields(sliceName, fields)
      : { fields: {}, problems: [`unknown version at ${sliceName}`] };
  } catch (error) {
    return { fields: {}, problems: [`${error.name} at ${sliceName}`] };
  }
}

/**
 * Resolves to the store's preloaded state. Rejects if a read or a backup fails,
 * and the caller must then not write.
 *
 * redux-persist is not used for reading, because it answers a slow, failed or
 * corrupt read by overwriting the stored data with defaults.
 */
export async function readStoredState({ storage, logger }) {
  const state = {};

  async function readSlice({ name, getInitialState }) {
    const serializedState = await storage.getItem(KEY_PREFIX + name);
    if (serializedState === null) {
      return;
    }
    const { fields, problems } = parseSlice(name, serializedState);
    state[name] = { ...getInitialState(), ...fields };
    if (problems.length > 0) {
      problems.forEach((problem) => logger.logError("storage", problem));
      await writeBackup(storage, name, serializedState);
      state.storageProblem = StorageProblem.CORRUPT;
    }
  }

  await Promise.all(
    SLICES.filter(({ name }) => name in SLICE_SCHEMAS).map(readSlice),
  );
  return state;
}
