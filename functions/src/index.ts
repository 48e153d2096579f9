import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { defineFunctions, serverOn } from './functions';
import { parseKeyring } from './secrets/keyring';

const dataKeys = defineSecret('DATA_KEYS');

const server = serverOn(initializeApp(), { keyring: () => parseKeyring(dataKeys.value()) });

/** Deployed as a group: `quotino-api`, `quotino-runJob` and so on. */
export const quotino = defineFunctions(server, { secrets: [dataKeys] });
