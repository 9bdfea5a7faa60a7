// Hermes has no crypto.randomUUID.
export {v4 as createUuid} from 'uuid';
