// Android and browsers let a request that is under way finish.
export const finishBeforeSuspension = (work) => work();
