//! Fan-out of events to the sockets of this process.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use super::events::Event;

/// A subscriber that falls further behind receives [`Delivery::EventsLost`].
const QUEUE_CAPACITY: usize = 8;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum Topic {
    User(Uuid),
    Wishlist(Uuid),
}

#[derive(Clone, Copy)]
pub enum Delivery {
    Event(Event),
    /// Any event of the topic may have been missed.
    EventsLost,
}

#[derive(Default)]
pub struct Hub {
    senders: Mutex<HashMap<Topic, Sender<Delivery>>>,
}

pub struct Subscription<'a> {
    hub: &'a Hub,
    topic: Topic,
    /// `None` only while the subscription is being dropped.
    receiver: Option<Receiver<Delivery>>,
}

impl Hub {
    pub fn subscribe(&self, topic: Topic) -> Subscription<'_> {
        let mut senders = self.lock_senders();
        let sender = senders
            .entry(topic)
            .or_insert_with(|| broadcast::Sender::new(QUEUE_CAPACITY));
        Subscription {
            hub: self,
            topic,
            receiver: Some(sender.subscribe()),
        }
    }

    pub fn dispatch_event(&self, event: Event) {
        let topic = match event {
            Event::SyncChanged { user_id }
            | Event::MessageStored { user_id }
            | Event::SessionRevoked { user_id } => Topic::User(user_id),
            Event::WishlistChanged { wishlist_id } => Topic::Wishlist(wishlist_id),
        };
        if let Some(sender) = self.lock_senders().get(&topic) {
            // Sending fails only without receivers, and such a topic is not in the map.
            sender.send(Delivery::Event(event)).ok();
        }
    }

    pub fn report_lost_events(&self) {
        for sender in self.lock_senders().values() {
            sender.send(Delivery::EventsLost).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Topic, Sender<Delivery>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    pub async fn receive_delivery(&mut self) -> Delivery {
        match &mut self.receiver {
            Some(receiver) => receiver.recv().await.unwrap_or(Delivery::EventsLost),
            None => Delivery::EventsLost,
        }
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        // The receiver is dropped under the lock, so the last subscriber always sees a count of 0.
        let mut senders = self.hub.lock_senders();
        self.receiver = None;
        if senders
            .get(&self.topic)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&self.topic);
        }
    }
}
