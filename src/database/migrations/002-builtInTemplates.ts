import type { Sql } from '../../types';
import { insertRows } from '../statements';

// The ids are the same on every phone, so that a backup never doubles these.
const TEMPLATES = [
  {
    id: '5a71eaf0-0000-4000-8000-000000000001',
    name: 'Meeting',
    titlePattern: 'Meeting — {date}',
    body: '**Who was there**\n- \n\n**What we discussed**\n- \n\n**Decisions**\n- \n\n**Action items**\n- [ ] ',
  },
  {
    id: '5a71eaf0-0000-4000-8000-000000000002',
    name: 'Idea',
    titlePattern: 'Idea — {date}',
    body: '**In one sentence**\n\n\n**Why it matters**\n\n\n**What could go wrong**\n- \n\n**First step**\n- [ ] ',
  },
  {
    id: '5a71eaf0-0000-4000-8000-000000000003',
    name: 'Journal',
    titlePattern: 'Journal — {date}',
    body: '**What happened**\n\n\n**How it felt**\n\n\n**Grateful for**\n- \n\n**Tomorrow**\n',
  },
  {
    id: '5a71eaf0-0000-4000-8000-000000000004',
    name: 'To-do list',
    titlePattern: 'To-do — {date}',
    body: '**Most important**\n- [ ] \n\n**Waiting on**\n- [ ] \n\n**To do**\n- [ ] ',
  },
  {
    id: '5a71eaf0-0000-4000-8000-000000000005',
    name: 'Interview',
    titlePattern: 'Interview — {date}',
    body: '**Who**\nName and spelling: \nRole: \nOn the record: \n\n**Questions**\n1. \n\n**To verify**\n- [ ] \n\n**Transcript**\n',
  },
];

export function addBuiltInTemplates(sql: Sql): Promise<void> {
  const rows = TEMPLATES.map((template) => ({ ...template, builtIn: true }));
  return insertRows(sql, 'templates', ['id', 'name', 'titlePattern', 'body', 'builtIn'], rows);
}
