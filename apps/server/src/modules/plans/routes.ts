export { choosePlan, getPlanOverview, payForPlan, syncPlan } from './overview';
