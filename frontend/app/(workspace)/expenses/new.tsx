export { NewExpenseForm as default } from '@/components/expenses/ExpenseForms';
