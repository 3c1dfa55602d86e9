import { verdicts } from '@diwan/contract/decisions';
import { expenseRoutes } from '@diwan/contract/expenses';
import { readPage } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { createExpense, decideExpense, readExpense, updateExpense } from './service';
import { expenseListing } from './views';

export const expensesFeature: Feature = ({ route }) => {
  route(expenseRoutes.list, ({ db, viewer }, { query }) =>
    readPage(db, expenseListing(viewer, query), query),
  );
  route(expenseRoutes.read, (context, { id }) => readExpense(context, id));
  route(expenseRoutes.create, (context, { body }) => createExpense(context, body));
  route(expenseRoutes.update, (context, { id, body }) => updateExpense(context, id, body));
  for (const verdict of verdicts) {
    route(expenseRoutes[verdict], (context, { id, body }) =>
      decideExpense(context, id, verdict, body),
    );
  }
};
