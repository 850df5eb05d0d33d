// Imported, because Metro resolves a required package to its CommonJS copy.
import '@hookform/resolvers/zod';
import 'es-hangul';
import 'react-hook-form';
import '@/features/expenseForm/formSchema';
