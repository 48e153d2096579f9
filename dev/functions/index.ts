import { initializeApp } from 'firebase-admin/app';
import { defineFunctions } from '@/functions/src/functions';
import { devServer } from './server';

export const quotino = defineFunctions(devServer(initializeApp()));
