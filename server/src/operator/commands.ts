import { createBackup } from './backup-commands.js';
import type { Command } from './command.js';
import { grantPlan } from './plan-commands.js';
import { addProvider, listProviders, removeProvider } from './provider-commands.js';
import { addStaff, listStaff, removeStaff } from './staff-commands.js';

export const COMMANDS = new Map<string, Command>([
  ['add-staff', addStaff],
  ['remove-staff', removeStaff],
  ['list-staff', listStaff],
  ['add-provider', addProvider],
  ['remove-provider', removeProvider],
  ['list-providers', listProviders],
  ['grant-plan', grantPlan],
  ['backup', createBackup],
]);
