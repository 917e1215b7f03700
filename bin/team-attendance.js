#!/usr/bin/env node
import { serve } from '../server/commands/serve.js';
import { readConfig } from '../server/config.js';

await serve(readConfig(process.env));
