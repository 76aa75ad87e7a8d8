// Each `send` resolves once the other server has taken the message, and rejects otherwise.

export interface SmsSender {
    send(message: { to: string; body: string }): Promise<void>;
}

export interface MailSender {
    send(message: { to: string; subject: string; body: string }): Promise<void>;
}
